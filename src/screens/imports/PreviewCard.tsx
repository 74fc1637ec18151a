import {
  AppText,
  ItemRow,
  Panel,
  PlateBadge,
  Row,
  StatusTag,
} from '@components';
import { tones, type ToneName } from '@theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Outcome, PreviewEntry } from './importer';
import { TickRow } from './TickRow';

const MOST_PLATES_SHOWN = 6;

export const OUTCOME_TONES: Record<Outcome, ToneName> = {
  skipped: 'danger',
  replaced: 'attention',
  created: 'success',
  updated: 'neutral',
  unchanged: 'neutral',
};

function Summary({ entry }: { entry: PreviewEntry }): ReactNode {
  const { t } = useTranslation();
  const { title, caption, plates = [], outcome } = entry;
  const [number, ...others] = entry.rowNumbers;
  return (
    <>
      <ItemRow
        title={title}
        caption={caption}
        trailing={
          <StatusTag
            tone={OUTCOME_TONES[outcome]}
            label={
              others.length > 0
                ? t('imports.rows', { number, others: others.length })
                : t('imports.row', { number })
            }
          />
        }
      />
      {plates.length > 0 && (
        <Row wrap>
          {plates.slice(0, MOST_PLATES_SHOWN).map(plate => (
            <PlateBadge key={plate} plate={plate} />
          ))}
          {plates.length > MOST_PLATES_SHOWN && (
            <AppText variant="caption">{`+${plates.length - MOST_PLATES_SHOWN}`}</AppText>
          )}
        </Row>
      )}
    </>
  );
}

interface PreviewCardProps {
  entry: PreviewEntry;
  isLeftOut: boolean;
  onToggle(): void;
}

export function PreviewCard({
  entry,
  isLeftOut,
  onToggle,
}: PreviewCardProps): ReactNode {
  return (
    <Panel>
      {entry.rows ? (
        <TickRow isTicked={!isLeftOut} onPress={onToggle}>
          <Summary entry={entry} />
        </TickRow>
      ) : (
        <Summary entry={entry} />
      )}
      {entry.warnings?.map(warning => (
        <AppText key={warning} variant="caption" color={tones.attention.ink}>
          {warning}
        </AppText>
      ))}
    </Panel>
  );
}
