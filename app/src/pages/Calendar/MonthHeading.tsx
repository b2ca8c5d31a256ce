import { StyleSheet, View } from 'react-native';
import { SectionTitle } from '@/components/SectionTitle';
import { palette } from '@/constants/theme';
import { useDateLocale } from '@/hooks/useStore';
import { formatMonthHeading } from '@/text/films';

export function MonthHeading({ month }: { month: string }) {
  const locale = useDateLocale();
  return (
    <View style={styles.heading}>
      <SectionTitle title={formatMonthHeading(month, locale)} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { backgroundColor: palette.ground },
});
