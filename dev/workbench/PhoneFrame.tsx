import { useStore } from 'zustand';
import { getPhone, setAppRunning, useWorkbenchStore } from './workbenchStore';

/** The operating system's prompt, drawn over the app. */
function BluetoothPrompt({ phoneId }: { phoneId: string }) {
  const phone = getPhone(phoneId);
  const isOpen = useStore(
    phone,
    state => state.isBluetoothPromptOpen && !state.isBluetoothOn,
  );
  const answerPrompt = (isBluetoothOn: boolean) =>
    phone.setState({ isBluetoothOn, isBluetoothPromptOpen: false });
  if (!isOpen) {
    return null;
  }
  return (
    <div
      role="dialog"
      aria-label="Turn on Bluetooth?"
      className="system-prompt control"
    >
      Turn on Bluetooth?
      <div className="buttons">
        <button onClick={() => answerPrompt(false)}>Deny</button>
        <button onClick={() => answerPrompt(true)}>Allow</button>
      </div>
    </div>
  );
}

export function PhoneFrame({ phoneId }: { phoneId: string }) {
  const isClosed = useWorkbenchStore(state =>
    state.closedPhoneIds.includes(phoneId),
  );
  const isSelected = useWorkbenchStore(
    state => state.selectedPhoneId === phoneId,
  );
  return (
    <figure className="phone" aria-current={isSelected}>
      <figcaption>Phone {phoneId}</figcaption>
      <div className="phone-screen">
        {isClosed ? (
          <button onClick={() => setAppRunning(phoneId, true)}>
            Open Holdfast
          </button>
        ) : (
          <iframe name={phoneId} title={`Phone ${phoneId}`} src="/phone.html" />
        )}
        <BluetoothPrompt phoneId={phoneId} />
      </div>
    </figure>
  );
}
