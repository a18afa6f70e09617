name: Something is broken · 오류 신고
description: The app crashed, lost something or showed the wrong thing.
labels: [bug]
body:
  - type: textarea
    id: steps
    attributes:
      label: What did you do? · 어떻게 하셨나요?
      description: This page is public, so leave out anything private. · 누구나 볼 수 있으니 개인 정보는 빼 주세요.
    validations:
      required: true
  - type: textarea
    id: result
    attributes:
      label: What happened, and what did you expect? · 어떻게 됐고, 어떻게 되길 바라셨나요?
    validations:
      required: true
  - type: input
    id: phone
    attributes:
      label: Phone and system version · 기종과 OS 버전
      placeholder: Galaxy S24, Android 15
    validations:
      required: true
