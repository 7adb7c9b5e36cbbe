import { GrpcStatus } from 'firebase-admin/firestore';

const unless = (status) => (error) => {
  if (error.code !== status) throw error;
};

/** The numbers port on numbers that the operator already rents, and routes to the fax host. */
export function createNumberPool({ firestore }) {
  const pool = firestore.collection('numberPool');

  return {
    async search({ areaCode, limit }) {
      const free = pool.where('areaCode', '==', areaCode).where('ordered', '==', false);
      return (await free.limit(limit).get()).docs.map(({ id }) => id);
    },
    async order({ e164 }) {
      await pool.doc(e164).update({ ordered: true });
    },
    async release({ e164 }) {
      await pool.doc(e164).update({ ordered: false }).catch(unless(GrpcStatus.NOT_FOUND));
    },

    /** For the operator. Gives false, and changes nothing, when the pool has the number already. */
    async add({ e164 }) {
      const entry = { areaCode: e164.slice(2, 5), ordered: false };
      return Boolean(await pool.doc(e164).create(entry).catch(unless(GrpcStatus.ALREADY_EXISTS)));
    },
  };
}
