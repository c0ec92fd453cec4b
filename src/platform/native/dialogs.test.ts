import { ActionSheetIOS, Alert } from 'react-native';
import { dialogs } from './dialogs';

const showAlert = jest.spyOn(Alert, 'alert').mockImplementation();
const showActionSheet = jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation();
const editAction = { label: 'Edit', onSelect: jest.fn() };
const deleteAction = { label: 'Delete', destructive: true, onSelect: jest.fn() };

function selectOption(index: number) {
  showActionSheet.mock.lastCall?.[1](index);
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves the confirmation to %s', async (label, expectedResult) => {
  const result = dialogs.confirm({ title: 'Delete this post?', confirmLabel: 'Delete' });
  showAlert.mock.lastCall?.[2]?.find(button => button.text === label)?.onPress?.();
  await expect(result).resolves.toBe(expectedResult);
});

test('lists the actions, followed by Cancel', () => {
  dialogs.showActionSheet({ actions: [editAction, deleteAction] });
  expect(showActionSheet.mock.lastCall?.[0]).toEqual({
    options: ['Edit', 'Delete', 'Cancel'],
    cancelButtonIndex: 2,
    destructiveButtonIndex: [1],
  });
});

test('runs the selected action', () => {
  dialogs.showActionSheet({ actions: [editAction, deleteAction] });
  selectOption(1);
  expect(deleteAction.onSelect).toHaveBeenCalledTimes(1);
});

test('Cancel runs no action', () => {
  dialogs.showActionSheet({ actions: [deleteAction] });
  selectOption(1);
  expect(deleteAction.onSelect).not.toHaveBeenCalled();
});
