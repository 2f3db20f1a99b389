import Dialog from '../../components/Dialog';
import useIsOnline from '../../hooks/useIsOnline';

/** A Dialog whose action calls `mutation` with `variables`. */
export default function MutationDialog({
  mutation,
  variables,
  actionLabel,
  tone,
  ...dialogProps
}) {
  const isOnline = useIsOnline();
  return (
    <Dialog
      tone={tone}
      error={mutation.error}
      action={{
        variant: tone === 'danger' ? 'danger' : 'primary',
        label: actionLabel,
        isBusy: mutation.isPending,
        disabled: !isOnline,
        onPress: () => mutation.mutate(variables),
      }}
      onClosed={mutation.reset}
      {...dialogProps}
    />
  );
}
