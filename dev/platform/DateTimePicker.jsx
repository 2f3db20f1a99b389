import {useEffect, useRef} from 'react';
import {dialogStyles} from './dialogStyles';

const padNumber = number => String(number).padStart(2, '0');

const formatDate = date =>
  `${date.getFullYear()}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;

const formatTime = date =>
  `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;

export default function DateTimePicker({
  mode,
  value,
  maximumDate,
  title,
  onConfirm,
  onDismiss,
}) {
  const dialogRef = useRef(null);
  const formatInput = mode === 'date' ? formatDate : formatTime;

  useEffect(() => dialogRef.current.showModal(), []);

  function handleSubmit(event) {
    event.preventDefault();
    const parts = {date: formatDate(value), time: formatTime(value)};
    parts[mode] = event.target.elements.picker.value;
    // A date-time string with no offset is parsed as local time.
    onConfirm(new Date(`${parts.date}T${parts.time}`));
  }

  return (
    <dialog
      ref={dialogRef}
      aria-label="Date and time picker"
      style={dialogStyles.dialog}
      onCancel={onDismiss}>
      <form onSubmit={handleSubmit}>
        <label>
          {title}
          <input
            key={mode}
            required
            name="picker"
            type={mode}
            defaultValue={formatInput(value)}
            max={maximumDate && formatInput(maximumDate)}
            style={styles.input}
          />
        </label>
        <div style={styles.actions}>
          <button type="button" style={dialogStyles.button} onClick={onDismiss}>
            Cancel
          </button>
          <button type="submit" style={dialogStyles.button}>
            OK
          </button>
        </div>
      </form>
    </dialog>
  );
}

const styles = {
  input: {
    boxSizing: 'border-box',
    width: '100%',
    margin: '12px 0 20px',
    padding: 12,
    font: 'inherit',
  },
  actions: {display: 'flex', justifyContent: 'flex-end', gap: 8},
};
