import type { ReactElement } from 'react';
import { ConsoleStack } from '@/components/console/ConsoleStack';

export default function AdminLayout(): ReactElement {
  return (
    <ConsoleStack title="Admin console" roles={['admin']} refusal="This is for the guide’s administrators." />
  );
}
