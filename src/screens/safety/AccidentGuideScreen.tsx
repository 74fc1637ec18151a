import {
  ActionButton,
  AppText,
  ChoiceChips,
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
import PhoneCall from 'lucide-react-native/icons/phone-call';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GuidePointPanel } from './GuidePointPanel';
import { LegalNote } from './LegalNote';

const BRANCHES = { injured: injurySteps, damageOnly: damageOnlySteps };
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
      <ScrollBody>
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
        {branch && <LaterSteps branch={branch} />}
      </ScrollBody>
    </TitledPage>
  );
}
