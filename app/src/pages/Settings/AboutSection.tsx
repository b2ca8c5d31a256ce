import Constants from 'expo-constants';
import { DetailRow } from '@/components/DetailRow';
import { useAbout } from '@/hooks/useAbout';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { LinkRow, Section } from './rows';

export function AboutSection() {
  const openUrl = useOpenUrl();
  const {
    privacy_url,
    terms_url,
    operator_name,
    operator_contact,
    catalogue_credit,
  } = useAbout();

  return (
    <Section title="About">
      <LinkRow
        icon="shield-checkmark-outline"
        label="Privacy policy"
        onPress={() => openUrl(privacy_url)}
      />
      {terms_url ? (
        <LinkRow
          icon="document-text-outline"
          label="Terms of use"
          onPress={() => openUrl(terms_url)}
        />
      ) : null}
      {operator_contact ? (
        <LinkRow
          icon="mail-outline"
          label="Contact us"
          note={operator_contact}
          onPress={() => openUrl(`mailto:${operator_contact}`)}
        />
      ) : null}
      {catalogue_credit ? (
        <DetailRow
          icon="film-outline"
          label="Film data"
          note={catalogue_credit}
        />
      ) : null}
      <DetailRow
        icon="information-circle-outline"
        label="Forereel"
        note={operator_name && `Run by ${operator_name}`}
        value={`Version ${Constants.expoConfig?.version}`}
      />
    </Section>
  );
}
