import { MEMBERS_HEAD_START_S } from '@potli/rules/pricing.js';
import { useTranslation } from 'react-i18next';
import { BandedCard, ListRow } from '../../components';

const ICONS = {
  delivery: 'truck-fast-outline',
  deals: 'lightning-bolt-outline',
  video: 'movie-open-star-outline',
};

export function Perks() {
  const { t } = useTranslation('membership');
  return (
    <BandedCard icon="star-four-points-outline" title={t('perksTitle')} divided>
      {Object.entries(ICONS).map(([perk, icon]) => (
        <ListRow
          key={perk}
          icon={icon}
          iconTile
          title={t(`perks.${perk}.title`)}
          subtitle={t(`perks.${perk}.detail`, {
            headStartS: MEMBERS_HEAD_START_S,
          })}
        />
      ))}
    </BandedCard>
  );
}
