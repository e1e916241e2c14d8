import type { ReactElement } from 'react';
import { MenuRow } from '@/components/ui/MenuRow';
import { useReports } from '@/hooks/reports';

/** Leads to one winery's reports, or to the administrator's queue. */
export function ReportsRow({ wineryId }: { wineryId?: string }): ReactElement {
  const { data, hasNextPage } = useReports(wineryId);
  return (
    <MenuRow
      icon="flag-outline"
      label="Reports"
      detail={
        data ? `${hasNextPage ? 'Over ' : ''}${data.length || 'None'} waiting` : 'What people say is wrong'
      }
      to={wineryId ? `/manage/${wineryId}/reports` : '/admin/reports'}
    />
  );
}
