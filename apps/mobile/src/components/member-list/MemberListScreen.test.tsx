import { screen } from '@testing-library/react-native';
import { launch, press, setNetwork } from '@/testing/app';
import { signInAdmin } from '@/testing/stand-in';

const fileSystem = jest.requireMock('expo-file-system');
const pickFileAsync = (fileSystem.File.pickFileAsync = jest.fn());
const pickDirectoryAsync = jest.fn();
fileSystem.Directory = { pickDirectoryAsync };

const listWith = (phone) => `Estate,town,lat,lng,phone\nHeron Rise,Hector,42.5,-76.87,${phone}\n,Lodi,,,`;

async function choose(csv, size = csv.length) {
  pickFileAsync.mockResolvedValueOnce({
    canceled: false,
    result: { uri: 'content://list', size, base64: async () => btoa(csv) },
  });
  await press('Choose a file');
}

async function previewRows(csv) {
  await choose(csv);
  expect(screen.getByRole('button', { name: 'Preview the rows' })).toBeDisabled();
  await press(/^Estate/, 'link');
  await press('Name', 'radio');
  await press('Preview the rows');
}

async function open() {
  const admin = await signInAdmin();
  await launch('/admin/member-list', { as: admin });
  return admin.api;
}

it('imports a list only after its preview, and applies changes only when asked', async () => {
  const api = await open();
  await previewRows(listWith('555-0101'));
  expect(screen.getByRole('radio', { name: 'Skipped 1' })).toBeVisible();
  await press('Publish new wineries', 'checkbox');
  expect((await api.wineries.managed({})).items).toEqual([]);
  await press('Import 1 winery');
  await press('Done');

  await previewRows(listWith('555-0102'));
  expect(screen.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
  await press('Apply changes', 'checkbox');
  await press('Update 1 winery');
  expect(screen.getByText('Updated 1 winery')).toBeVisible();
  expect((await api.wineries.list({})).items).toMatchObject([{ name: 'Heron Rise', phone: '555-0102' }]);
});

it('names what is wrong with a file, and keeps a preview through a loss of signal', async () => {
  await open();
  await choose('name', 11 * 2 ** 20);
  expect(screen.getByText(/at most 10 MB/)).toBeOnTheScreen();
  await choose('');
  expect(screen.getByText('The file is empty.')).toBeVisible();
  await press('Choose another file');

  await previewRows(listWith('555-0101'));
  await setNetwork(false);
  expect(screen.getByRole('button', { name: 'Import 1 winery' })).toBeDisabled();
  await setNetwork(true);
  await press('Import 1 winery');
  expect(screen.getByText('Imported 1 winery')).toBeVisible();
});

it('saves a download into the folder that is chosen, and takes cancelling for no fault', async () => {
  await open();
  for (const code of ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED']) {
    pickDirectoryAsync.mockRejectedValueOnce(Object.assign(new Error('Cancelled by the user'), { code }));
    await press('Download as CSV');
    expect(screen.queryByText(/Cancelled|Downloaded/)).toBeNull();
  }
  const write = jest.fn();
  const createFile = jest.fn(() => ({ write }));
  pickDirectoryAsync.mockResolvedValueOnce({ createFile });
  await press('Download as CSV');
  expect(createFile).toHaveBeenCalledWith(expect.stringMatching(/^wineries-.*\.csv$/), 'text/csv');
  expect(write).toHaveBeenCalledWith(btoa('name,town,lat,lng,phone'), { encoding: 'base64' });
});
