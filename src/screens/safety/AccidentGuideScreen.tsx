import {
  ActionButton,
  AppText,
  ChoiceChips,
  Column,
  Panel,
  ScrollBody,
  TitledPage,
} from '@components';
import {
  damageOnlySteps,
  firstAccidentStep,
  injurySteps,
} from '@content/accident';
import { useCallEmergencyLine } from '@hooks/safety/useEmergency';
import { gaps, sizes } from '@theme';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { GuidePointPanel } from './GuidePointPanel';
import { LegalNote } from './LegalNote';

const BRANCHES = { injured: injurySteps, damageOnly: damageOnlySteps };
/** Keeps the answer in sight above its steps. */
const ANSWER_ROOM = sizes.target + 2 * gaps.gutter;

type Branch = keyof typeof BRANCHES;

function LaterSteps({ branch }: { branch: Branch }): ReactNode {
  return (
    <>
      {BRANCHES[branch].map((point, index) => (
        <GuidePointPanel key={point.title.en} point={point} step={index + 2} />
      ))}
      <LegalNote points={BRANCHES[branch]} />
    </>
  );
}

export function AccidentGuideScreen(): ReactNode {
  const { t } = useTranslation();
  const body = useRef<ScrollView>(null);
  const call = useCallEmergencyLine();
  const [branch, setBranch] = useState<Branch | null>(null);
  return (
    <TitledPage
      title={t('safety.accident.title')}
      footer={
        <ActionButton
          look="danger"
          icon={PhoneCall}
          label={t('safety.call')}
          onPress={call}
        />
      }
    >
      <ScrollBody ref={body}>
        <GuidePointPanel point={firstAccidentStep} step={1} />
        <Panel>
          <AppText role="heading" variant="figure">
            {t('safety.accident.question')}
          </AppText>
          <ChoiceChips<Branch>
            wrap
            choices={[
              { value: 'injured', label: t('safety.accident.injured') },
              { value: 'damageOnly', label: t('safety.accident.damageOnly') },
            ]}
            selected={branch}
            onPress={setBranch}
          />
        </Panel>
        {branch && (
          <Column
            key={branch}
            gap="cards"
            onLayout={({ nativeEvent: { layout } }) =>
              body.current?.scrollTo({ y: layout.y - ANSWER_ROOM })
            }
          >
            <LaterSteps branch={branch} />
          </Column>
        )}
      </ScrollBody>
    </TitledPage>
  );
}
