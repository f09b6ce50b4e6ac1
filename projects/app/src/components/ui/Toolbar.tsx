import type { ReactNode } from 'react';
import { SPACE } from '../../theme/tokens';
import { Row } from './layout';

/** Controls that stay above a screen's scrolling body. */
export function Toolbar({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wrap style={{ justifyContent: 'space-between', padding: SPACE.md, paddingBottom: SPACE.xs }}>
      {children}
    </Row>
  );
}
