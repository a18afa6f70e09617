name: Chat misread a message · 채팅이 잘못 알아들었어요
description: Chat saved the wrong thing, or did not understand.
labels: [bug]
body:
  - type: textarea
    id: message
    attributes:
      label: The message, exactly as typed · 입력한 문장 그대로
      description: This page is public, so leave out anything private. · 누구나 볼 수 있으니 개인 정보는 빼 주세요.
      placeholder: 사과 2개를 냉장고에 내일까지 담아줘
    validations:
      required: true
  - type: textarea
    id: expected
    attributes:
      label: What did you mean? · 어떤 뜻이었나요?
    validations:
      required: true
  - type: textarea
    id: parsed
    attributes:
      label: The parser's output · 분석 결과
      description: Long-press the reply to report it, and copy the draft. · 답장을 길게 눌러 신고 화면을 열고 내용을 복사해 주세요.
      render: text
