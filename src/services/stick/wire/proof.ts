import { appendBytes } from '../../mesh/wire/integers';

const PROOF_LENGTH = 16;
const PROVER_CODES = { stick: 1, phone: 2 };

export interface ProofInputs {
  key: number[];
  phoneNonce: number[];
  stickNonce: number[];
  computeSha256(data: Uint8Array): Uint8Array;
}

/** Shows that `prover` holds the pairing key. Valid for one connection only. */
export function computeProof(
  prover: keyof typeof PROVER_CODES,
  inputs: ProofInputs,
): number[] {
  const message = inputs.key.concat(
    [PROVER_CODES[prover]],
    inputs.stickNonce,
    inputs.phoneNonce,
  );
  const proof: number[] = [];
  appendBytes(proof, inputs.computeSha256(new Uint8Array(message)));
  return proof.slice(0, PROOF_LENGTH);
}

export function areBytesEqual(first: number[], second: number[]): boolean {
  return (
    first.length === second.length &&
    first.every((byte, index) => byte === second[index])
  );
}
