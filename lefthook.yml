pre-commit:
  commands:
    format:
      glob: '*.{ts,tsx,js,json,md,yml,yaml}'
      run: npx prettier --write {staged_files}
      stage_fixed: true
