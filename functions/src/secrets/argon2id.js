import argon2 from 'argon2';

const MIB = 1024;

/** RFC 9106's second recommended option for what people choose; a lighter one for random secrets. */
export const COSTS = {
  password: { memoryCost: 64 * MIB, timeCost: 3, parallelism: 4 },
  random: { memoryCost: 19 * MIB, timeCost: 2, parallelism: 1 },
};

export const argon2id = (input, options) =>
  argon2.hash(input, { ...options, type: argon2.argon2id });

export const verify = (hash, input) => argon2.verify(hash, input);

export const { needsRehash } = argon2;
