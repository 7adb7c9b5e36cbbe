export const userRef = (ctx, uid) => ctx.db.collection('users').doc(uid);

export const faxRef = (ctx, faxId) => ctx.db.collection('faxes').doc(faxId);

export const ownedBy = (ctx, collection, uid) =>
  ctx.db.collection(collection).where('userId', '==', uid);
