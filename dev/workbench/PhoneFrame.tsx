import { setAppRunning, useWorkbenchStore } from './workbenchStore';

export function PhoneFrame({ phoneId }: { phoneId: string }) {
  const isClosed = useWorkbenchStore(state =>
    state.closedPhoneIds.includes(phoneId),
  );
  return (
    <figure className="phone">
      <figcaption>Phone {phoneId}</figcaption>
      <div className="phone-screen">
        {isClosed ? (
          <button onClick={() => setAppRunning(phoneId, true)}>
            Open Holdfast
          </button>
        ) : (
          <iframe name={phoneId} title={`Phone ${phoneId}`} src="/phone.html" />
        )}
      </div>
    </figure>
  );
}
