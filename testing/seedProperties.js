const seed = Number(process.env.PROPERTY_SEED ?? 1448);

require('fast-check').configureGlobal({seed});
