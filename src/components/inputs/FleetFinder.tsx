import { searchFleet, type NamedMotorcycle } from '@guaya/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../buttons/ActionButton';
import { AppText } from '../common/AppText';
import { SearchBox } from './SearchBox';

/** A larger fleet gets a search box, and is folded so that it pushes nothing off the screen. */
export const LARGEST_PLAIN_FLEET = 4;
const SHOWN_WHEN_FOLDED = 3;

interface FleetFinderProps<Motorcycle> {
  motorcycles: Motorcycle[];
  /** Folding never hides this one. */
  pickedId?: string;
  children(shown: Motorcycle[], showAllButton: ReactNode): ReactNode;
}

/** Someone's motorcycles in the order of their plates, for whatever lists or picks them. */
export function FleetFinder<
  Motorcycle extends NamedMotorcycle & { id: string },
>({
  motorcycles,
  pickedId,
  children,
}: FleetFinderProps<Motorcycle>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [isUnfolded, setUnfolded] = useState(false);
  const isLarge = motorcycles.length > LARGEST_PLAIN_FLEET;
  const matches = useMemo(
    () => searchFleet(motorcycles, isLarge ? query : ''),
    [motorcycles, isLarge, query],
  );

  const isFolded = !isUnfolded && matches.length > LARGEST_PLAIN_FLEET;
  const firstFew = [
    ...new Set([...matches.filter(({ id }) => id === pickedId), ...matches]),
  ].slice(0, SHOWN_WHEN_FOLDED);
  return (
    <>
      {isLarge && (
        <SearchBox
          placeholder={t('search.fleet.box')}
          value={query}
          onChange={setQuery}
        />
      )}
      {isLarge && matches.length === 0 && (
        <AppText color="secondaryText">
          {t('search.fleet.noMatch', { query })}
        </AppText>
      )}
      {children(
        isFolded
          ? matches.filter(motorcycle => firstFew.includes(motorcycle))
          : matches,
        isFolded && (
          <ActionButton
            look="outline"
            label={t('customers.fleet.showAll', { total: matches.length })}
            onPress={() => setUnfolded(true)}
          />
        ),
      )}
    </>
  );
}
