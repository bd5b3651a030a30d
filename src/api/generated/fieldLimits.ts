// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const fieldLimits = {
  "AccountUpdate": {
    "displayName": {
      "minLength": 1,
      "maxLength": 60
    }
  },
  "AnnouncementCreation": {
    "body": {
      "minLength": 1,
      "maxLength": 2000
    }
  },
  "AppleSignInRequest": {
    "code": {
      "maxLength": 200
    },
    "codeVerifier": {
      "minLength": 43,
      "maxLength": 128
    },
    "password": {
      "maxLength": 200
    }
  },
  "AuthorizationGrant": {
    "code": {
      "maxLength": 200
    },
    "codeVerifier": {
      "minLength": 43,
      "maxLength": 128
    }
  },
  "Citation": {
    "contextAfter": {
      "maxLength": 300
    },
    "contextBefore": {
      "maxLength": 300
    },
    "page": {
      "minimum": 1,
      "maximum": 60
    },
    "quote": {
      "maxLength": 2000
    }
  },
  "CodeRequest": {
    "email": {
      "maxLength": 254
    }
  },
  "CommentContent": {
    "body": {
      "minLength": 1,
      "maxLength": 2000
    },
    "mentions": {
      "maxItems": 2000
    }
  },
  "CommentCreation": {
    "body": {
      "minLength": 1,
      "maxLength": 2000
    },
    "mentions": {
      "maxItems": 2000
    }
  },
  "DeliverableCreation": {
    "name": {
      "minLength": 1,
      "maxLength": 500
    }
  },
  "DeliverableSendBack": {
    "note": {
      "maxLength": 1000
    }
  },
  "DeliverableUpdate": {
    "name": {
      "minLength": 1,
      "maxLength": 500
    }
  },
  "DocumentUpload": {
    "file": {
      "maxLength": 20971520
    },
    "fileName": {
      "minLength": 1,
      "maxLength": 255
    }
  },
  "InviteCode": {
    "code": {
      "maxLength": 1000
    }
  },
  "IssueChoice": {
    "issue": {
      "minLength": 1,
      "maxLength": 300
    }
  },
  "LinkCreation": {
    "name": {
      "maxLength": 120
    },
    "url": {
      "minLength": 1,
      "maxLength": 2000
    }
  },
  "MemberProfile": {
    "jobTitle": {
      "maxLength": 60
    },
    "skills": {
      "maxLength": 500
    }
  },
  "OutputUpload": {
    "file": {
      "maxLength": 52428800
    },
    "fileName": {
      "minLength": 1,
      "maxLength": 255
    }
  },
  "PasswordChangeRequest": {
    "currentPassword": {
      "maxLength": 200
    },
    "newPassword": {
      "minLength": 8,
      "maxLength": 200
    }
  },
  "PasswordResetRequest": {
    "code": {
      "minLength": 6,
      "maxLength": 6
    },
    "email": {
      "maxLength": 254
    },
    "password": {
      "minLength": 8,
      "maxLength": 200
    }
  },
  "Phase": {
    "contextAfter": {
      "maxLength": 300
    },
    "contextBefore": {
      "maxLength": 300
    },
    "name": {
      "minLength": 1,
      "maxLength": 120
    },
    "page": {
      "minimum": 1,
      "maximum": 60
    },
    "quote": {
      "maxLength": 2000
    }
  },
  "PhaseRename": {
    "newName": {
      "minLength": 1,
      "maxLength": 120
    },
    "oldName": {
      "minLength": 1,
      "maxLength": 120
    }
  },
  "PlanAcceptance": {
    "version": {
      "maxLength": 64
    }
  },
  "PlanTaskCreation": {
    "deliverableIds": {
      "maxItems": 100
    },
    "dependsOn": {
      "maxItems": 100
    },
    "description": {
      "maxLength": 10000
    },
    "estimateDays": {
      "minimum": 1,
      "maximum": 365
    },
    "phase": {
      "maxLength": 120
    },
    "steps": {
      "maxItems": 100,
      "items": {
        "minLength": 1,
        "maxLength": 500
      }
    },
    "title": {
      "minLength": 1,
      "maxLength": 120
    }
  },
  "PlanTaskUpdate": {
    "deliverableIds": {
      "maxItems": 100
    },
    "dependsOn": {
      "maxItems": 100
    },
    "description": {
      "maxLength": 10000
    },
    "estimateDays": {
      "minimum": 1,
      "maximum": 365
    },
    "phase": {
      "maxLength": 120
    },
    "steps": {
      "maxItems": 100,
      "items": {
        "minLength": 1,
        "maxLength": 500
      }
    },
    "title": {
      "minLength": 1,
      "maxLength": 120
    }
  },
  "ProjectSummary": {
    "deliverables": {
      "maxItems": 100
    },
    "goals": {
      "maxItems": 100
    },
    "phases": {
      "maxItems": 100
    },
    "risks": {
      "maxItems": 100
    },
    "scope": {
      "maxLength": 4000
    },
    "title": {
      "minLength": 1,
      "maxLength": 80
    }
  },
  "ProjectUpdate": {
    "name": {
      "minLength": 1,
      "maxLength": 80
    },
    "workingWeekdays": {
      "minItems": 1,
      "maxItems": 7,
      "items": {
        "minimum": 1,
        "maximum": 7
      }
    }
  },
  "PurchaseProof": {
    "proof": {
      "minLength": 1,
      "maxLength": 16000
    }
  },
  "PushToken": {
    "token": {
      "maxLength": 1024
    }
  },
  "ReadAllRequest": {
    "latestId": {
      "minimum": 1,
      "maximum": 9007199254740992
    }
  },
  "RepositoryChoice": {
    "repository": {
      "minLength": 1,
      "maxLength": 300
    }
  },
  "RepositoryCreation": {
    "name": {
      "minLength": 1,
      "maxLength": 100
    },
    "previewDigest": {
      "maxLength": 64
    }
  },
  "RescheduleCreation": {
    "version": {
      "maxLength": 64
    }
  },
  "SignInRequest": {
    "email": {
      "maxLength": 254
    },
    "password": {
      "maxLength": 200
    }
  },
  "SignUpRequest": {
    "displayName": {
      "minLength": 1,
      "maxLength": 60
    },
    "email": {
      "maxLength": 254
    },
    "password": {
      "minLength": 8,
      "maxLength": 200
    }
  },
  "SprintCreation": {
    "name": {
      "minLength": 1,
      "maxLength": 60
    },
    "taskIds": {
      "maxItems": 10000
    }
  },
  "SprintProposal": {
    "name": {
      "minLength": 1,
      "maxLength": 60
    },
    "taskIds": {
      "maxItems": 10000
    }
  },
  "SprintUpdate": {
    "addedTaskIds": {
      "maxItems": 10000
    },
    "name": {
      "minLength": 1,
      "maxLength": 60
    },
    "removedTaskIds": {
      "maxItems": 10000
    }
  },
  "StepCreation": {
    "text": {
      "minLength": 1,
      "maxLength": 500
    }
  },
  "StepUpdate": {
    "text": {
      "minLength": 1,
      "maxLength": 500
    }
  },
  "SummaryItem": {
    "contextAfter": {
      "maxLength": 300
    },
    "contextBefore": {
      "maxLength": 300
    },
    "page": {
      "minimum": 1,
      "maximum": 60
    },
    "quote": {
      "maxLength": 2000
    },
    "text": {
      "minLength": 1,
      "maxLength": 500
    }
  },
  "SummaryUpdate": {
    "removedDeliverableIds": {
      "maxItems": 100
    },
    "renamedPhases": {
      "maxItems": 100
    }
  },
  "TaskCreation": {
    "deliverableIds": {
      "maxItems": 100
    },
    "dependsOn": {
      "maxItems": 100
    },
    "description": {
      "maxLength": 10000
    },
    "estimateDays": {
      "minimum": 1,
      "maximum": 365
    },
    "phase": {
      "maxLength": 120
    },
    "risks": {
      "maxItems": 100,
      "items": {
        "minLength": 1,
        "maxLength": 500
      }
    },
    "title": {
      "minLength": 1,
      "maxLength": 120
    }
  },
  "TaskLists": {
    "deliverableIds": {
      "maxItems": 100
    },
    "dependsOn": {
      "maxItems": 100
    },
    "risks": {
      "maxItems": 100,
      "items": {
        "minLength": 1,
        "maxLength": 500
      }
    }
  },
  "TaskUpdate": {
    "deliverableIds": {
      "maxItems": 100
    },
    "dependsOn": {
      "maxItems": 100
    },
    "description": {
      "maxLength": 10000
    },
    "estimateDays": {
      "minimum": 1,
      "maximum": 365
    },
    "phase": {
      "maxLength": 120
    },
    "position": {
      "minimum": -1000000000,
      "maximum": 1000000000
    },
    "risks": {
      "maxItems": 100,
      "items": {
        "minLength": 1,
        "maxLength": 500
      }
    },
    "title": {
      "minLength": 1,
      "maxLength": 120
    }
  },
  "TeamUpdate": {
    "removedUserIds": {
      "maxItems": 100
    },
    "updated": {
      "maxItems": 100
    }
  },
  "UserSearch": {
    "email": {
      "maxLength": 254
    }
  },
  "VerifyEmailRequest": {
    "code": {
      "minLength": 6,
      "maxLength": 6
    }
  }
} as const;
