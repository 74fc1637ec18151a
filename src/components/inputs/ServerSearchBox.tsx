import { useEffect, useState, type ReactNode } from 'react';
import { SearchBox } from './SearchBox';

const PAUSE_MS = 250;

interface ServerSearchBoxProps {
  placeholder: string;
  /** Must keep its identity between draws, as a state setter does. */
  onSearch(text: string): void;
}

/** Reports its text when typing pauses, so a keystroke sends and redraws nothing else. */
export function ServerSearchBox({
  placeholder,
  onSearch,
}: ServerSearchBoxProps): ReactNode {
  const [text, setText] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);
  return (
    <SearchBox placeholder={placeholder} value={text} onChange={setText} />
  );
}
