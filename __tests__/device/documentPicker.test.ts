import { errorCodes, pick } from '@react-native-documents/picker';
import { documentPicker } from '../../src/device/documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS' },
  isErrorWithCode: (error: object) => 'code' in error,
  pick: jest.fn(),
  types: {},
}));
jest.mock('../../src/device/inboxCopies', () => ({}));

function rejectPick(code: string) {
  jest.mocked(pick).mockRejectedValue(Object.assign(new Error(code), { code }));
}

test.each([errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS])(
  'pickZipFile resolves to null after %s',
  async code => {
    rejectPick(code);

    expect(await documentPicker.pickZipFile()).toBeNull();
  },
);

test('pickZipFile rejects after any other error', async () => {
  rejectPick('UNABLE_TO_OPEN_FILE_TYPE');

  await expect(documentPicker.pickZipFile()).rejects.toThrow('UNABLE_TO_OPEN_FILE_TYPE');
});
