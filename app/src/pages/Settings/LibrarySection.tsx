import { useNavigation } from '@react-navigation/native';
import { useStoreDispatch } from '@/hooks/useStore';
import { useServices } from '@/services/context';
import { noticeShown } from '@/store/slices/overlays';
import { watchlistApi } from '@/store/watchlistApi';
import { LinkRow, Section } from './rows';

// Without it, Excel reads the file in a legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';

export function LibrarySection() {
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const { files } = useServices();
  const [exportLibrary, { isLoading }] =
    watchlistApi.useExportLibraryMutation();
  const showMessage = (message: string) => dispatch(noticeShown({ message }));

  async function shareExport() {
    if (isLoading) return;
    const { data, error } = await exportLibrary();
    if (error) {
      showMessage(`Nothing was exported. ${error.message}`);
      return;
    }
    await files
      .shareCsv('forereel-library.csv', BYTE_ORDER_MARK + data)
      .catch(() => showMessage('The file could not be shared. Try again.'));
  }

  return (
    <Section title="Your library">
      <LinkRow
        icon="download-outline"
        label="Import your watchlist"
        note="From Letterboxd or IMDb"
        onPress={() => navigation.navigate('ListImport')}
      />
      <LinkRow
        icon="share-outline"
        label="Export as CSV"
        note={
          isLoading ? 'Preparing the file…' : 'Follows, saved and hidden films'
        }
        onPress={shareExport}
      />
    </Section>
  );
}
