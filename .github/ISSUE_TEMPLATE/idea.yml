name: An idea · 기능 제안
description: Something that would make the app more useful. It stays offline, with no account.
labels: [enhancement]
body:
  - type: textarea
    id: need
    attributes:
      label: What is hard to do today? · 지금 어떤 점이 불편한가요?
    validations:
      required: true
  - type: textarea
    id: idea
    attributes:
      label: What would help? · 어떻게 바뀌면 좋을까요?
