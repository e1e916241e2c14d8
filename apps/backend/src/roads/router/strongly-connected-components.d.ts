declare module 'strongly-connected-components' {
  export default function stronglyConnected(adjacency: number[][]): { components: number[][] };
}
