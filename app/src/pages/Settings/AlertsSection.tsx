import { type Account, getCountryName, type Settings } from '@forereel/core';
import { useNavigation } from '@react-navigation/native';
import { EVENT_STYLES } from '@/constants/events';
import { useStoreSelector } from '@/hooks/useStore';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { selectIsPro } from '@/store/selectors';
import { Section, SwitchRow } from './rows';
import { ServicesRow } from './ServicesRow';

const MAX_NAMED_COUNTRIES = 4;

function formatTicketCoverage(countries: string[], country: string) {
  if (countries.length === 0) return 'No country is covered yet';
  const names =
    countries.length > MAX_NAMED_COUNTRIES
      ? `${countries.length} countries`
      : countries.map(getCountryName).join(', ');
  return countries.includes(country)
    ? `Covers ${names}`
    : `Covers ${names}; not ${getCountryName(country)} yet`;
}

export function AlertsSection({
  account,
  settings,
}: {
  account: Account;
  settings: Settings;
}) {
  const navigation = useNavigation();
  const isPro = useStoreSelector(selectIsPro);
  const { updateSettings } = useUpdateSettings();

  const getToggleProps = (toggle: keyof Settings['alerts']) => ({
    isOn: settings.alerts[toggle],
    onChange: (isOn: boolean) => updateSettings({ alerts: { [toggle]: isOn } }),
  });
  const lockedToggleProps = {
    isOn: false,
    onChange: () => navigation.navigate('Paywall'),
  };

  return (
    <Section title="Alerts">
      <SwitchRow
        {...EVENT_STYLES.theatrical}
        label="Release dates"
        note="When a date is announced, moved or withdrawn"
        isOn={settings.alerts.release}
        onChange={release =>
          // Sent alone, this toggle would also switch the countdowns.
          updateSettings({
            alerts: { release },
            reminder_days: settings.reminder_days,
          })
        }
      />
      <SwitchRow
        {...EVENT_STYLES.tickets}
        label="Ticket sales"
        note={formatTicketCoverage(account.ticket_countries, settings.country)}
        {...getToggleProps('tickets')}
      />
      <SwitchRow
        {...EVENT_STYLES.rerelease}
        label="Re-releases"
        note="When a film returns to cinemas"
        {...getToggleProps('rerelease')}
      />
      <SwitchRow
        {...EVENT_STYLES.digital}
        label="Digital and streaming"
        note={
          isPro
            ? 'Digital dates, and when you can watch at home'
            : 'With Forereel Pro'
        }
        {...(isPro ? getToggleProps('digital') : lockedToggleProps)}
      />
      <ServicesRow settings={settings} />
    </Section>
  );
}
