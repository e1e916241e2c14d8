export { default as DeferredEditor } from './TrailEditor';
