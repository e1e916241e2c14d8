export * from './people';
export * from './photo';
export * from './wineries';
