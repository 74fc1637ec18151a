import { ItemRow, RowGroup, SectionHeading } from '@components';
import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import Signature from 'lucide-react-native/icons/signature';
import UserCog from 'lucide-react-native/icons/user-cog';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const STEPS = [
  { screen: 'ImportCustomers', icon: Users },
  { screen: 'Branding', icon: Signature },
  { screen: 'Inventory', icon: Package },
  { screen: 'Team', icon: UserCog },
] as const;

/** What a new workshop may want ready before its first order. */
export function FirstSteps(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeading title={t('dashboard.firstSteps')} />
      <RowGroup>
        {STEPS.map(({ screen, icon }) => (
          <ItemRow
            key={screen}
            icon={icon}
            tone="attention"
            title={t(`dashboard.steps.${screen}.title`)}
            caption={t(`dashboard.steps.${screen}.why`)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </RowGroup>
    </>
  );
}
