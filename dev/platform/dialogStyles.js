/** Inline styles of the dialogs that imitate the operating system's own. */
export const dialogStyles = {
  dialog: {
    boxSizing: 'border-box',
    width: 'min(100% - 32px, 400px)',
    padding: '20px',
    border: 'none',
    borderRadius: '20px',
    font: '16px/1.4 system-ui, sans-serif',
  },
  button: {
    minWidth: '80px',
    minHeight: '44px',
    border: 'none',
    borderRadius: '12px',
    font: '600 16px system-ui, sans-serif',
  },
};
