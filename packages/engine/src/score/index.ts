export * from './gRank';
export * from './turnScore';
