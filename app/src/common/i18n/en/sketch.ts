export const sketch = {} as const;
