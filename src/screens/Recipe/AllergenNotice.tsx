import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import type { Allergen } from '../../domain/types';

interface Props {
  allergens: Allergen[];
  /** `avoided` ones are in the profile, which can change after a recipe is generated. */
  kind: 'listed' | 'avoided';
}

export function AllergenNotice({ allergens, kind }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (allergens.length === 0) return null;
  const names = allergens.map((allergen) => t(`settings.allergens.${allergen}`).toLowerCase());
  return (
    <Notice
      tone={kind === 'avoided' ? 'error' : 'warning'}
      icon="warning-outline"
      message={t(`recipe.allergens.${kind}`, { names: names.join(', ') })}
    />
  );
}
