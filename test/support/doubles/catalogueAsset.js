// The number that Metro would give the asset. The file itself is built, so a fresh clone lacks it.
module.exports = 1;
