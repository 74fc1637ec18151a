import {
  ActionButton,
  AppText,
  Column,
  IconButton,
  Panel,
  Row,
} from '@components';
import type { LocationFix } from '@device/types';
import { useCurrentTime } from '@hooks/common/useCurrentTime';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { useLanguage } from '@hooks/common/useLanguage';
import { useDevice } from '@hooks/common/useRuntime';
import { useToast } from '@hooks/common/useToast';
import { useBestFix } from '@hooks/safety/useEmergency';
import Copy from 'lucide-react-native/icons/copy';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Share2 from 'lucide-react-native/icons/share-2';
import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const OLD_FIX_MINUTES = 5;

/** Five decimals are about a metre. */
function coordinatesOf({ lat, lon }: LocationFix, separator: string): string {
  return [lat.toFixed(5), lon.toFixed(5)].join(separator);
}

function FixSummary({ fix }: { fix: LocationFix }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useCurrentTime();
  const age = moment(fix.at).locale(language).from(now, true);
  const isOld = moment(now).diff(fix.at, 'minutes') >= OLD_FIX_MINUTES;
  return (
    <>
      <AppText variant="heading" selectable>
        {coordinatesOf(fix, ', ')}
      </AppText>
      <AppText variant="caption" color={isOld ? 'dangerText' : 'secondaryText'}>
        {t(isOld ? 'safety.location.oldAge' : 'safety.location.age', { age })}
      </AppText>
    </>
  );
}

function useHelpText(fix: LocationFix | null): string {
  const { t } = useTranslation();
  const dates = useDateFormat();
  if (!fix) {
    return t('safety.location.textWithoutFix');
  }
  return t('safety.location.text', {
    when: dates.dayAndTime(fix.at, 'brief'),
    coordinates: coordinatesOf(fix, ', '),
    link: `https://maps.google.com/?q=${coordinatesOf(fix, ',')}`,
  });
}

/** Sends whatever position is at hand, and never waits for a better one. */
export function LocationPanel(): ReactNode {
  const { t } = useTranslation();
  const { sharing, clipboard, links } = useDevice();
  const showToast = useToast();
  const { fix, status, lookAgain } = useBestFix();
  const text = useHelpText(fix);

  function copy(): void {
    clipboard.copy(text);
    showToast(t('safety.location.copied'));
  }

  return (
    <Panel>
      <Row>
        <Column fill>
          {fix ? (
            <FixSummary fix={fix} />
          ) : (
            <AppText>{t(`safety.location.noFix.${status}`)}</AppText>
          )}
        </Column>
        <IconButton
          icon={LocateFixed}
          label={t('safety.location.lookAgain')}
          disabled={status === 'searching'}
          onPress={lookAgain}
        />
      </Row>
      {status === 'blocked' && (
        <ActionButton
          look="outline"
          label={t('common.openSettings')}
          onPress={() => links.openAppSettings()}
        />
      )}
      <Row>
        <ActionButton
          fill
          icon={Share2}
          label={t('safety.location.send')}
          onPress={() => sharing.shareText(text)}
        />
        <IconButton
          icon={Copy}
          label={t('safety.location.copy')}
          onPress={copy}
        />
      </Row>
      <AppText variant="caption">{t('safety.location.doesNotAlert')}</AppText>
    </Panel>
  );
}
