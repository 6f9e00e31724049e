import type { MouseEvent } from 'react';
import { useStore } from 'zustand';
import { StickDisplay } from '../../src/components/stick/StickDisplay';
import { SCREEN_SIZE } from '../../src/models/stickScreen';
import { bangle, getStickInputs, useWorkbenchStick } from './stickStore';
import './stick.css';

const SCALE = 1.5;

function touchScreen({ currentTarget, clientX, clientY }: MouseEvent): void {
  const { left, top } = currentTarget.getBoundingClientRect();
  getStickInputs()?.touchScreen(
    (clientX - left) / SCALE,
    (clientY - top) / SCALE,
  );
}

export function StickFrame() {
  const isPresent = useWorkbenchStick(state => state.isPresent);
  const { screen, isLocked } = useStore(bangle);
  if (!isPresent) {
    return null;
  }
  return (
    <figure className="stick" aria-label="Stick">
      <figcaption>Stick</figcaption>
      <div className="stick-case">
        <div
          className="stick-screen"
          data-locked={isLocked}
          onClick={touchScreen}
        >
          <StickDisplay layout={screen} size={SCREEN_SIZE * SCALE} />
        </div>
        <button
          aria-label="Stick SOS button"
          onClick={() => getStickInputs()?.pressButton()}
        >
          SOS
        </button>
      </div>
      <p className="hint">
        {isLocked ? 'Asleep: the first tap wakes it' : 'Awake'}
      </p>
    </figure>
  );
}
