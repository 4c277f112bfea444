import { useState, type ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { showToast } from '../../stores/toasts';
import { DeletionNotice } from '../account/DeletionNotice';
import { Button, Failure, Sheet, Text } from '../common';

interface DeleteButtonProps {
  words: Record<'action' | 'title' | 'body' | 'keep' | 'done', string>;
  /** How many of the runs that go with it the server may hold. */
  sentRunCount: number;
  erase: () => Promise<unknown>;
  /** Leaves the screens of what was deleted. */
  onDeleted: () => void;
  testID?: string;
}

/** A button that deletes once the rider has confirmed it. */
export function DeleteButton({ words, sentRunCount, erase, onDeleted, testID }: DeleteButtonProps): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  const close = (): void => setIsAsking(false);
  const deletion = useAction(async () => {
    await erase();
    close();
    showToast(words.done);
    onDeleted();
  });
  return (
    <>
      <Button
        testID={testID}
        kind="danger"
        icon="trash-outline"
        label={words.action}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Sheet title={words.title} onClose={close}>
          <Text>{words.body}</Text>
          {sentRunCount > 0 && <DeletionNotice runCount={sentRunCount} />}
          <Failure message={deletion.failure} />
          <Button
            testID="confirm-delete"
            kind="danger"
            label={words.action}
            isBusy={deletion.isBusy}
            onPress={() => deletion.run()}
          />
          <Button kind="secondary" label={words.keep} onPress={close} />
        </Sheet>
      )}
    </>
  );
}
