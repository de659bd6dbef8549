import { formatCallLength } from '@home-nursing/domain';
import { useEffect, useState, type ReactElement } from 'react';

import { AppText } from '@/src/design-system';

export function CallLength({ since }: { since: number }): ReactElement {
  const [now, setNow] = useState(since);
  useEffect(() => {
    const ticker = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(ticker);
  }, []);
  return (
    <AppText variant="display" role="timer" style={{ fontVariant: ['tabular-nums'] }}>
      {formatCallLength(now - since)}
    </AppText>
  );
}
