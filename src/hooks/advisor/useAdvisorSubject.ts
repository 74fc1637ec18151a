import type { Motorcycle } from '@guaya/domain';
import { useRuntime } from '@hooks/common/useRuntime';
import { useEffect, useState } from 'react';
import { z } from 'zod';

const STORED_CHOICE = { key: 'advisorSubject', schema: z.string() };

interface AdvisorSubject {
  subject: Motorcycle | undefined;
  choose(motorcycleId: string): void;
}

/** The motorcycle that questions are about: the one last chosen on this phone, or the first. */
export function useAdvisorSubject(garage: Motorcycle[]): AdvisorSubject {
  const { userData } = useRuntime();
  const [chosenId, setChosenId] = useState<string>();

  useEffect(() => {
    userData
      .read(STORED_CHOICE)
      .then(stored => setChosenId(chosen => chosen ?? stored));
  }, [userData]);

  function choose(motorcycleId: string): void {
    setChosenId(motorcycleId);
    // On a full phone the choice lasts until the app closes.
    userData.write(STORED_CHOICE, motorcycleId).catch(() => {});
  }

  return {
    subject: garage.find(({ id }) => id === chosenId) ?? garage[0],
    choose,
  };
}
