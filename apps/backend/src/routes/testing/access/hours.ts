import { EVERYONE, KEEPERS } from './who';

const change = (part, date, body) => ({
  [`PUT /wineries/{wineryId}/dates/{date}/${part}`]: { may: KEEPERS, params: { date }, body },
  [`DELETE /wineries/{wineryId}/dates/{date}/${part}`]: { may: KEEPERS, params: { date } },
});

export const hours = () => ({
  'GET /holidays': { may: EVERYONE },
  'GET /wineries/{wineryId}/holidays': { may: KEEPERS },
  'POST /wineries/{wineryId}/read-hours': { may: KEEPERS, body: { text: 'Daily 10am-5pm' } },
  ...change('closed', '2099-06-01'),
  ...change('early-closing', '2099-06-02', { close: '14:00' }),
  ...change('hours', '2099-06-03', { open: '12:00', close: '16:00' }),
});
