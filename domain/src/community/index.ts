export * from './paging';
export * from './post';
export * from './support';
