import { useStore } from '../../src/hooks/useStore';
import type { Dialogs, MenuAction } from '../../src/platform';
import { createStore } from '../../src/utils/createStore';

interface Dialog {
  kind: 'alert' | 'action-sheet';
  title?: string;
  message?: string;
  actions: MenuAction[];
}

const openDialog = createStore<Dialog | null>(null);

export const fakeDialogs: Dialogs = {
  confirm: ({ title, message, confirmLabel, cancelLabel = 'Cancel', destructive }) =>
    new Promise(resolve => {
      const actions = [
        { label: confirmLabel, destructive, onSelect: () => resolve(true) },
        { label: cancelLabel, onSelect: () => resolve(false) },
      ];
      openDialog.setValue({ kind: 'alert', title, message, actions });
    }),
  showActionSheet: ({ title, actions }) =>
    openDialog.setValue({
      kind: 'action-sheet',
      title,
      actions: [...actions, { label: 'Cancel', onSelect() {} }],
    }),
};

/** Stands in for a system screen that the preview cannot open. */
export function showSystemAlert(title: string, message: string): Promise<void> {
  return new Promise(resolve =>
    openDialog.setValue({ kind: 'alert', title, message, actions: [{ label: 'OK', onSelect: resolve }] }),
  );
}

export function DialogHost() {
  const dialog = useStore(openDialog);
  if (!dialog) return null;

  function selectAction(action: MenuAction) {
    openDialog.setValue(null);
    action.onSelect();
  }

  return (
    <div className={`dialog-scrim ${dialog.kind}`}>
      <div className="dialog-group" role="alertdialog">
        {dialog.title && (
          <header style={{ whiteSpace: 'pre-line' }}>
            <h2>{dialog.title}</h2>
            {dialog.message}
          </header>
        )}
        {dialog.actions.map(action => (
          <button
            key={action.label}
            className={action.destructive ? 'destructive' : ''}
            onClick={() => selectAction(action)}
          >
            {action.label}
          </button>
        ))}
      </div>
    </div>
  );
}
