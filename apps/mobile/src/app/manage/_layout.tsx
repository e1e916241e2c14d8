import type { ReactElement } from 'react';
import { ConsoleStack } from '@/components/console/ConsoleStack';

export default function StaffLayout(): ReactElement {
  return (
    <ConsoleStack
      title="Staff console"
      roles={['staff', 'admin']}
      refusal="This is for winery staff. Ask the guide’s administrator for an invitation."
    />
  );
}
