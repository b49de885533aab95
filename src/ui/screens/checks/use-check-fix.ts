import { useNavigation } from '@react-navigation/native';
import { useAppState } from '../../hooks/use-app';
import { useFreezeOnWrite } from '../../hooks/use-freeze-on-write';
import { useSave } from '../../hooks/use-save';

/** Returns the summary for a screen that resolves a check, and a save that closes the screen. */
export function useCheckFix() {
  const navigation = useNavigation();
  const { save } = useSave();
  const { value, isFrozen, freezeOnWrite } = useFreezeOnWrite(
    useAppState((state) => state.summary),
  );

  function saveFix(write: () => Promise<unknown>, onSaved?: () => void): void {
    save(
      () => freezeOnWrite(write()),
      () => {
        onSaved?.();
        navigation.goBack();
      },
    );
  }

  return { summary: value, saveFix, isSaving: isFrozen };
}
