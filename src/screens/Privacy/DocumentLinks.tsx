import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardRowGroup } from '../../components/CardRow';
import { PreferenceRow } from '../../components/preferences/PreferenceRow';
import { useServices } from '../../session/contexts';

/** A row for each legal document whose URL is configured. */
export function DocumentLinks(): ReactElement | null {
  const { t } = useTranslation();
  const { links } = useServices();
  const { termsUrl, privacyUrl } = links;
  if (!termsUrl && !privacyUrl) return null;
  return (
    <CardRowGroup>
      {termsUrl ? (
        <PreferenceRow
          role="link"
          icon="document-text-outline"
          label={t('privacy.termsLink')}
          onPress={() => links.openUrl(termsUrl)}
        />
      ) : null}
      {privacyUrl ? (
        <PreferenceRow
          role="link"
          icon="lock-closed-outline"
          label={t('privacy.privacyLink')}
          onPress={() => links.openUrl(privacyUrl)}
        />
      ) : null}
    </CardRowGroup>
  );
}
