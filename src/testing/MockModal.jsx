import {useEffect, useEffectEvent, useRef} from 'react';
import {View} from 'react-native';

/** Like iOS's Modal, it hides the screen behind it and reports its dismissal. */
export default function MockModal({visible = true, onDismiss, children}) {
  const wasVisible = useRef(visible);
  const reportDismissal = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (wasVisible.current && !visible) {
      reportDismissal();
    }
    wasVisible.current = visible;
  }, [visible]);
  return visible ? (
    <View testID="modal" aria-modal>
      {children}
    </View>
  ) : null;
}
