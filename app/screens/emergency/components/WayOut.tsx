import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import type { Emergency } from '@/contract/emergency';
import { useMe } from '@/hooks/useMe';

/** Where to go once an emergency has ended. */
export function WayOut({
  emergency: { id, drill },
}: {
  emergency: Emergency;
}): ReactElement {
  const { t } = useTranslation();
  const { member } = useMe();
  const navigation = useNavigation();
  return drill && member.isAdmin ? (
    <Button
      icon="clipboard-check"
      onPress={() => navigation.navigate('Scorecard', { id })}
    >
      {t('emergency.action.scorecard')}
    </Button>
  ) : (
    <Button
      icon="home"
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })
      }
    >
      {t('emergency.action.home')}
    </Button>
  );
}
