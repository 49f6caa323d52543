import { useRouteMutation, useSession } from '..';

interface DeletionCallbacks {
  onDeleted: () => void;
  onError: (error: Error) => void;
}

/** Deletes the account, then signs out, which clears the phone. */
export function useDeleteAccount({ onDeleted, onError }: DeletionCallbacks) {
  const { signOut } = useSession();
  return useRouteMutation('DELETE /me', {
    async onSuccess() {
      await signOut();
      onDeleted();
    },
    onError,
  });
}
