import type { ReactElement, ReactNode } from 'react';

import { AppText, Column, IconDisc, type IconName } from '@/src/design-system';

interface PlaceholderProps {
  icon: IconName;
  title: string;
  help?: string;
  children?: ReactNode;
}

/** What an empty or failed screen shows, with the way on as its child. */
export function Placeholder({ icon, title, help, children }: PlaceholderProps): ReactElement {
  return (
    <Column align="center" padding="xxl">
      <IconDisc large name={icon} />
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      {help ? (
        <AppText color="secondary" align="center">
          {help}
        </AppText>
      ) : null}
      {children}
    </Column>
  );
}
