import {useState} from 'react';

/** The state of a dialog about a `target`, which outlasts the closing animation. */
export default function useDialog() {
  const [isOpen, setIsOpen] = useState(false);
  const [target, setTarget] = useState(null);
  return {
    isOpen,
    target,
    open(newTarget) {
      setTarget(newTarget);
      setIsOpen(true);
    },
    close: () => setIsOpen(false),
  };
}
