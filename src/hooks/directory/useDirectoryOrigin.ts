import {
  coordinatesSchema,
  placeSchema,
  type Coordinates,
  type Place,
} from '@guaya/domain';
import { useRuntime } from '@hooks/common/useRuntime';
import { useLocation, type LocationProblem } from '@hooks/device/useLocation';
import { useIsFocused } from '@react-navigation/native';
import type { StoredItem } from '@storage/JsonStore';
import { onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { z } from 'zod';

/** What the directory measures from: a place that was searched for, or the phone. */
export type Origin = Place | Coordinates;

const STORED_AS: StoredItem<Origin> = {
  key: 'directoryOrigin',
  schema: z.union([placeSchema, coordinatesSchema]),
};

interface DirectoryOrigin {
  /** Undefined while it is being looked for, and null when there is none. */
  origin: Origin | null | undefined;
  problem: LocationProblem | null;
  followPhone(): Promise<void>;
  choosePlace(place: Place): void;
}

export function isPlace(origin: Origin | null | undefined): origin is Place {
  return Boolean(origin && 'city' in origin);
}

/** To about a block: the server needs no more, and GPS jitter keeps its cached list. */
function roughly({ lat, lon }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(3)), lon: Number(lon.toFixed(3)) };
}

/** Starts from the last origin, whose list is cached, then follows the phone. */
export function useDirectoryOrigin(): DirectoryOrigin {
  const { userData } = useRuntime();
  const isFocused = useIsFocused();
  const { problem, locate } = useLocation();
  const [origin, setOrigin] = useState<Origin | null>();
  // GPS may answer long after a place was chosen, or the user signed out.
  const isFollowing = useRef(false);

  function keep(next: Origin): void {
    setOrigin(next);
    userData.write(STORED_AS, next);
  }

  function follow(position: Coordinates | null): void {
    if (!position) {
      setOrigin(last => (isPlace(last) ? last : null));
    } else if (isFollowing.current) {
      keep(roughly(position));
    }
  }

  async function followPhone(): Promise<void> {
    isFollowing.current = true;
    follow(await locate(follow));
  }

  function choosePlace(place: Place): void {
    isFollowing.current = false;
    keep(place);
  }

  const start = useEffectEvent(async () => {
    const stored = await userData.read(STORED_AS);
    setOrigin(stored ?? undefined);
    if (!stored || onlineManager.isOnline()) {
      await followPhone();
    }
  });

  useEffect(() => {
    start();
    return () => {
      isFollowing.current = false;
    };
  }, []);

  // The tab stays mounted while its rider crosses the city.
  const catchUp = useEffectEvent(() => {
    if (origin && !isPlace(origin) && onlineManager.isOnline()) {
      followPhone();
    }
  });

  useEffect(() => {
    if (isFocused) {
      catchUp();
    }
  }, [isFocused]);

  return { origin, problem, followPhone, choosePlace };
}
