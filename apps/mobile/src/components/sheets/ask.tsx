import { Button, Notice, Words } from '@stagecue/ui';
import { openSheet } from '@/stores/sheets';
import { Sheet } from './sheet';

interface Question {
  title: string;
  message: string;
  /** The name of the button that says yes. */
  confirm: string;
  decline?: string;
  danger?: boolean;
}

/** Never a system alert, which would cover Stop all. */
export const ask = ({ title, message, confirm, decline, danger }: Question) =>
  new Promise<boolean>((resolve) => {
    openSheet((close) => {
      function answer(yes: boolean) {
        close();
        resolve(yes);
      }
      const yes = (
        <Button
          name={confirm}
          tone={danger ? 'danger' : 'main'}
          onPress={() => answer(true)}
        />
      );
      return (
        <Sheet
          title={title}
          closeLabel={decline}
          footer={yes}
          onClose={() => answer(false)}
        >
          <Words>{message}</Words>
        </Sheet>
      );
    });
  });

export function tellFailure(title: string, message: string) {
  openSheet((close) => (
    <Sheet title={title} closeLabel="Close" onClose={close}>
      <Notice message={message} />
    </Sheet>
  ));
}
