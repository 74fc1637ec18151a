import { useDevice } from '@hooks/common/useRuntime';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Routes } from './types';

const SCREEN_OF: Record<string, keyof Routes> = {
  appointment: 'Appointment',
  inquiry: 'Inquiry',
  motorcycle: 'Motorcycle',
};

/** A notification's id starts with what it is about: `inquiry:<id>`. A tap opens that. */
export function useNotificationTaps(): void {
  const { notifier } = useDevice();
  const navigation = useNavigation();
  useEffect(
    () =>
      notifier.onTap(notificationId => {
        const [subject = '', id] = notificationId.split(':');
        const screen = SCREEN_OF[subject];
        if (screen) {
          navigation.dispatch(
            StackActions.push(screen, { [`${subject}Id`]: id }),
          );
        }
      }),
    [notifier, navigation],
  );
}
