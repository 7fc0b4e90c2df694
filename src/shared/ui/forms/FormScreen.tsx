import { type ComponentProps, type ReactNode, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAsyncAction } from '@/shared/lib/hooks/useAsyncAction';

import { Button } from '../components/Button';
import { Column } from '../components/Layout';
import { DeleteButton } from '../overlays/DeleteButton';
import { Footer } from '../screen/Footer';
import { DetailHeader } from '../screen/Header';
import { Screen, useContentPadding } from '../screen/Screen';
import { spacing } from '../theme';
import { useDiscardGuard } from './useDiscardGuard';

interface Props<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  saveLabel: string;
  /** The screen closes when this resolves, unless it resolves with false. */
  onSave(output: Output): Promise<boolean | void>;
  deletion?: ComponentProps<typeof DeleteButton> | null;
  /** A live line above the save button. */
  summary?: ReactNode;
  children: ReactNode;
}

/** The keyboard-safe shell of every editor. A failed save shows a toast and keeps the input. */
export function FormScreen<Values extends FieldValues, Output>({
  title,
  form,
  saveLabel,
  onSave,
  deletion,
  summary,
  children,
}: Props<Values, Output>): ReactNode {
  const insets = useSafeAreaInsets();
  const contentPadding = useContentPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  // The screen stays tappable during its exit animation, where a second tap would save twice.
  const [isSaved, setIsSaved] = useState(false);
  const closeScreen = useDiscardGuard(useFormState({ control: form.control }).isDirty);
  const saveAction = useAsyncAction(
    form.handleSubmit(async (output) => {
      if ((await onSave(output)) === false) return;
      setIsSaved(true);
      closeScreen();
    }),
  );

  return (
    <Screen>
      <DetailHeader
        title={title}
        exit="close"
        action={
          deletion && (
            <DeleteButton {...deletion} onDelete={() => deletion.onDelete().then(closeScreen)} />
          )
        }
      />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentPadding}
      >
        <Column gap="lg">{children}</Column>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {summary}
          <Button
            label={saveLabel}
            isBusy={saveAction.isPending || isSaved}
            onPress={saveAction.start}
          />
        </Footer>
      </KeyboardStickyView>
    </Screen>
  );
}
